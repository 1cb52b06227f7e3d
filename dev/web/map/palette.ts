export type Appearance = 'light' | 'dark';

const light = {
  land: '#F1EEE7',
  paddock: '#E7ECD9',
  building: '#E4DFD4',
  park: '#D3E9C7',
  bush: '#C9E3BD',
  oval: '#BFDFB0',
  water: '#AAD6F5',
  street: '#FFFFFF',
  streetEdge: '#DFDACE',
  highway: '#FDEFC0',
  highwayEdge: '#EBD596',
  streetName: '#6E6A62',
  suburbName: '#5F5B54',
  parkName: '#3F7444',
  waterName: '#2F6CA3',
};

const dark: typeof light = {
  land: '#232426',
  paddock: '#222925',
  building: '#2D2F32',
  park: '#20352A',
  bush: '#1E3327',
  oval: '#274233',
  water: '#1B3651',
  street: '#3A3D42',
  streetEdge: '#232426',
  highway: '#5A5342',
  highwayEdge: '#2B2922',
  streetName: '#A5A7AB',
  suburbName: '#C3C4C7',
  parkName: '#86BE94',
  waterName: '#84B2DE',
};

export const MAP_PALETTES = {light, dark};
