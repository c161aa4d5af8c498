import {render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import type {AppProps} from '../../src/App';

/** Renders the whole app, and resolves when its first screen shows. */
export async function renderApp(props: Omit<AppProps, 'core'> & AppProps['core']): Promise<void> {
  render(<App device={props.device} core={props} />);
  await screen.findAllByRole('button', {}, {timeout: 30_000});
}
