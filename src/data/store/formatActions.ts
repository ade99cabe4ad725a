import type { Format } from '@domain/format/rulesSchema';
import { isolateText } from '@domain/text';
import { deleteFormat, listFormats, saveFormat } from '../db/formatRepository';
import type { ActionContext, OwnedWriteOptions, WriteResult } from './types';
import { commitWrite } from './writes';

export interface FormatActions {
  /** Creates `format`, or replaces the saved format that has its id. */
  saveFormat(format: Format, options: OwnedWriteOptions): WriteResult;
  deleteFormat(format: Format, options: OwnedWriteOptions): WriteResult;
}

export function createFormatActions(context: ActionContext): FormatActions {
  const { sqlConnection } = context;

  function changeFormats(
    description: string,
    applyChange: () => void,
    options: OwnedWriteOptions,
  ): WriteResult {
    return commitWrite(context, {
      ...options,
      description,
      executeStatements() {
        applyChange();
        return { savedFormats: listFormats(sqlConnection) };
      },
    });
  }

  return {
    saveFormat: (format, options) =>
      changeFormats(
        `Format “${isolateText(format.name)}”`,
        () => saveFormat(sqlConnection, { ...format, isPreset: false }),
        options,
      ),
    deleteFormat: ({ id, name }, options) =>
      changeFormats(
        `Deleting “${isolateText(name)}”`,
        () => deleteFormat(sqlConnection, id),
        options,
      ),
  };
}
