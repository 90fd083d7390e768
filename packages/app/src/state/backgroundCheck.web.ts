// A closed tab cannot run.
export {};
