import { NotamDecoderScreen } from '../../screens/notam/NotamDecoderScreen';

export const notamRoutes = {
  NotamDecoder: { screen: NotamDecoderScreen, linking: 'tools/notam' },
};
