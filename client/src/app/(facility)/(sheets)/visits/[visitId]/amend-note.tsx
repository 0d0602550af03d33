import { AmendNoteScreen } from '@/features/chart/screens/AmendNoteScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('write_chart', AmendNoteScreen);
