import {useDispatch, useSelector, useStore} from 'react-redux';
import type {AppStore} from '../core/createCore';
import type {AppDispatch, RootState} from '../core/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore as () => AppStore;
