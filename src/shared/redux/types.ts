import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../context/ServicesContext';
import type { RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;

/** A seller's data goes when they sign out; the phone's stays. */
export type Owner = 'seller' | 'phone';

export interface KeptState {
  owner: Owner;
  restore(ownerId: string): AppThunk<Promise<void>>;
  saveOnChange?(listen: Listen): void;
}

/** What one part of the app does in the background. */
export interface Area {
  /** Read back before the owner's first screen, and saved as it changes. */
  kept?: KeptState[];
  listen?(listen: Listen): void;
  /** Runs while the seller's state is still there. Not when a sign-in expires. */
  beforeSignOut?: AppThunk<Promise<void>>;
}
