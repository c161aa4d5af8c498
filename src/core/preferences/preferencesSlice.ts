import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../../services/api';
import {signedIn} from '../session/sessionSlice';

export type Appearance = Pick<User, 'themeId' | 'darkMode'>;

const initialState: Appearance = {themeId: 'backline', darkMode: 'system'};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged: (state, {payload}: PayloadAction<Partial<Appearance>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (_state, {payload: {user}}) => ({
      themeId: user.themeId,
      darkMode: user.darkMode,
    })),
});

export const {appearanceChanged} = preferencesSlice.actions;
