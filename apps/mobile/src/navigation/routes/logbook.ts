import { DocumentEditorScreen } from '../../screens/documents/DocumentEditorScreen';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { ChangePinScreen } from '../../screens/logbook/ChangePinScreen';
import { EntryConflictScreen } from '../../screens/logbook/EntryConflictScreen';
import { LogbookExportScreen } from '../../screens/logbook/LogbookExportScreen';
import { LogEntryScreen } from '../../screens/logbook/LogEntryScreen';
import { LogFromRosterScreen } from '../../screens/logbook/LogFromRosterScreen';
import { PreviousExperienceScreen } from '../../screens/logbook/PreviousExperienceScreen';
import { ResetPinScreen } from '../../screens/logbook/ResetPinScreen';

export const logbookRoutes = {
  LogEntry: { screen: LogEntryScreen, linking: 'logbook/entry/:id?' },
  LogFromRoster: { screen: LogFromRosterScreen, linking: 'logbook/roster' },
  EntryConflict: { screen: EntryConflictScreen, linking: 'logbook/review/:writeId' },
  PreviousExperience: { screen: PreviousExperienceScreen, linking: 'logbook/previous-experience' },
  LogbookExport: { screen: LogbookExportScreen, linking: 'logbook/export' },
  ChangePin: { screen: ChangePinScreen, linking: 'settings/pin' },
  ResetPin: { screen: ResetPinScreen, linking: 'settings/pin/reset' },
  Documents: { screen: DocumentsScreen, linking: 'documents' },
  DocumentEditor: { screen: DocumentEditorScreen, linking: 'documents/edit/:id?' },
};
