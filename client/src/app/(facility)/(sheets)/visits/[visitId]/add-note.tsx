import { AddNoteScreen } from '@/features/chart/screens/AddNoteScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('write_chart', AddNoteScreen);
