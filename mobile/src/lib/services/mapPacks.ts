export interface MapPacks {
  remove: (name: string) => Promise<void>;
}
