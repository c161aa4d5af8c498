import {noop} from 'lodash';
import {useEffect} from 'react';
import {selectIsOffline} from '../core/connection/connectionSlice';
import type {Download} from '../core/files/downloadsSlice';
import {loadDownload} from '../core/files/downloadThunks';
import type {DownloadSource} from '../core/files/downloadThunks';
import {useAppDispatch, useAppSelector, useAppStore} from './useStore';

/** Loads source onto the device, again after a reconnection if that failed, and returns its state. */
export function useDownload(source: DownloadSource | undefined): Download | undefined {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isOffline = useAppSelector(selectIsOffline);
  const {id, name, path} = source ?? {};

  useEffect(() => {
    if (id && name && path && store.getState().downloads[id]?.status !== 'stored') {
      // The returned state reports a failure.
      dispatch(loadDownload({id, name, path})).catch(noop);
    }
  }, [id, name, path, isOffline, dispatch, store]);

  return useAppSelector(state => (id ? state.downloads[id] : undefined));
}
