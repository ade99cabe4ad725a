// The quotes are typographic because spreadsheets put straight quotes around
// cells, which still have to be interpreted. Inner quotes are doubled.

/** Returns a line that parseRoster reads as exactly `label`. */
export function formatVerbatimLabel(label: string): string {
  return `“${label.replace(/[“”]/g, '$&$&')}”`;
}

/** The inverse of formatVerbatimLabel. Returns null for any other `line`. */
export function parseVerbatimLabel(line: string): string | null {
  if (!line.startsWith('“')) {
    return null;
  }
  const label = line.slice(1, -1).replace(/([“”])\1/g, '$1');
  return formatVerbatimLabel(label) === line && label.trim() !== ''
    ? label.trim()
    : null;
}
