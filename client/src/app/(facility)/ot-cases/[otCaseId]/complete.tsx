import { CompleteOtCaseScreen } from '@/features/ot/screens/CompleteOtCaseScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_ot_cases', CompleteOtCaseScreen);
