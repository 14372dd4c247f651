import { describePrompts } from '@/test/composing/describePrompts';
import { setUpReleasedModel } from '@/test/composing/releasedModel';

describePrompts(setUpReleasedModel(), { clipsPerPrompt: 2 });
