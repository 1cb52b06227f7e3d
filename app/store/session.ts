import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Session {
  /** False until the keychain has been read. */
  known: boolean;
  token: string | null;
  /** The name that Apple or Google gave, for Profile setup. */
  suggestedName?: string | null;
}

const initialState: Session = {known: false, token: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      {payload}: PayloadAction<Omit<Session, 'known'>>,
    ) => ({known: true, ...payload}),
    sessionEnded: () => ({known: true, token: null}),
  },
});

export const {sessionStarted, sessionEnded} = sessionSlice.actions;
