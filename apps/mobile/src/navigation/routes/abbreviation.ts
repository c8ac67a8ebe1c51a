import { AbbreviationsScreen } from '../../screens/abbreviations/AbbreviationsScreen';

export const abbreviationRoutes = {
  Abbreviations: { screen: AbbreviationsScreen, linking: 'tools/abbreviations' },
};
