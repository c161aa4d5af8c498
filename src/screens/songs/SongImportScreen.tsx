import {ImportIntro} from './ImportIntro';
import {ImportPreview} from './ImportPreview';
import {useSongImport} from './useSongImport';

export function SongImportScreen() {
  const flow = useSongImport();
  return flow.plan ? <ImportPreview flow={flow} plan={flow.plan} /> : <ImportIntro flow={flow} />;
}
