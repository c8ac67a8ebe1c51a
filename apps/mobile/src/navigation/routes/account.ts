import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';

export const accountRoutes = {
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'account/delete' },
};
