import type { SkinType } from '../types';

interface SkinDescription {
  name: string;
  reaction: string;
  skin: string;
  shade: string;
  hair: string;
}

export const SKIN: Record<SkinType, SkinDescription> = {
  1: {
    name: 'Very fair',
    reaction: 'Always burns, never tans',
    skin: '#FBE3D3',
    shade: '#EDC8B3',
    hair: '#C4683A',
  },
  2: {
    name: 'Fair',
    reaction: 'Burns easily, tans a little',
    skin: '#F2CDAE',
    shade: '#E0B290',
    hair: '#C9A05A',
  },
  3: {
    name: 'Medium',
    reaction: 'Sometimes burns, tans slowly',
    skin: '#DFAF86',
    shade: '#C9966C',
    hair: '#6E4A2E',
  },
  4: {
    name: 'Olive',
    reaction: 'Burns a little, tans easily',
    skin: '#BE8B5E',
    shade: '#A6744A',
    hair: '#3F2B1E',
  },
  5: {
    name: 'Brown',
    reaction: 'Rarely burns, tans deeply',
    skin: '#8F5D3B',
    shade: '#77492C',
    hair: '#261A14',
  },
  6: {
    name: 'Deep',
    reaction: 'Very rarely burns, always tans',
    skin: '#5C3A27',
    shade: '#472B1C',
    hair: '#17100C',
  },
};

export function skinName(type: SkinType): string {
  return `Type ${type} · ${SKIN[type].name}`;
}
