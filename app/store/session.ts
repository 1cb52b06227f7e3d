import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Session {
  /** False until the keychain has been read. */
  known: boolean;
  token: string | null;
  /** The name that Apple or Google gave, for Profile setup. */
  suggestedName?: string | null;
  /** The user has asked to end it, so its end is no surprise. */
  leaving?: boolean;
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
    leavingChanged(state, {payload}: PayloadAction<boolean>) {
      state.leaving = payload;
    },
    sessionEnded: () => ({known: true, token: null}),
  },
});

export const {sessionStarted, leavingChanged, sessionEnded} =
  sessionSlice.actions;
