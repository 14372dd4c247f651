import { composeByRules } from '@/src/composer/composeByRules';
import { describeRowSound } from '@/test/rendering/describeRowSound';

describeRowSound(composeByRules);
