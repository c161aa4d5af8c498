import {BrandHeader, Screen} from '../components';

export function AuthNavigator() {
  return (
    <Screen header={<BrandHeader />} needsBandData={false}>
      {null}
    </Screen>
  );
}
