/** The URLs are relative to the server's address. */
export interface Photo {
  id: string;
  url: string;
  thumb_url: string;
  width: number;
  height: number;
}
