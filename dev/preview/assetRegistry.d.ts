declare module 'react-native-web/dist/modules/AssetRegistry' {
  export function getAssetByID(id: number): {
    httpServerLocation: string;
    name: string;
    type: string;
  };
}
