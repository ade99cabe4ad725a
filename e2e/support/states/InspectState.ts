/** Checks what the page shows now. `name` labels its faults and screenshot. */
export type InspectState = (name: string) => Promise<void>;
