import { FixEntryScreen } from '@/features/offline/screens/FixEntryScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('write_chart', FixEntryScreen);
