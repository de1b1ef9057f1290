// Jest draws nothing, so the app's stylesheet is left empty.
export {};
