import { CancelOtCaseScreen } from '@/features/ot/screens/CancelOtCaseScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_ot_cases', CancelOtCaseScreen);
