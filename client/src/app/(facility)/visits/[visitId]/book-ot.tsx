import { BookOtScreen } from '@/features/ot/screens/BookOtScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_ot_cases', BookOtScreen);
