import { composeByRules } from '@/src/composer/composeByRules';
import { describePromptSound } from '@/test/rendering/describePromptSound';

describePromptSound(composeByRules);
