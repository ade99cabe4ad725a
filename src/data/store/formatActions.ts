import type { FormatRules } from '@domain/format/types';
import { deleteFormat, listFormats, saveFormat } from '../db/formatRepository';
import { createId } from './createId';
import type { CommitCallback, ActionContext, WriteResult } from './types';
import { commitWrite } from './writes';

export interface SaveFormatCommand {
  /** The format to replace. Without it, a new format is created. */
  id?: string;
  name: string;
  rules: FormatRules;
}

export interface FormatActions {
  saveFormat(
    command: SaveFormatCommand,
    onCommit?: CommitCallback,
  ): WriteResult;
  deleteFormat(formatId: string, onCommit?: CommitCallback): WriteResult;
}

export function createFormatActions(context: ActionContext): FormatActions {
  const { sqlConnection, clock } = context;

  function changeFormats(
    applyChange: () => void,
    onCommit?: CommitCallback,
  ): WriteResult {
    return commitWrite(context, {
      onCommit,
      executeStatements() {
        applyChange();
        return { savedFormats: listFormats(sqlConnection) };
      },
    });
  }

  return {
    saveFormat({ id = createId(clock.getNowMs()), name, rules }, onCommit) {
      const format = { ...rules, id, name, isPreset: false };
      return changeFormats(() => saveFormat(sqlConnection, format), onCommit);
    },
    deleteFormat: (formatId, onCommit) =>
      changeFormats(() => deleteFormat(sqlConnection, formatId), onCommit),
  };
}
