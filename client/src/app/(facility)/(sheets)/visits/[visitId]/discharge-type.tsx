import { CorrectDischargeTypeScreen } from '@/features/corrections/screens/CorrectDischargeTypeScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('correct_visits', CorrectDischargeTypeScreen);
