import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';

export const logbookRoutes = {
  Documents: { screen: DocumentsScreen, linking: 'documents' },
};
