import { describePrompts } from '@/test/composing/describePrompts';
import { describeRows } from '@/test/composing/describeRows';
import { describeStyleMarks } from '@/test/composing/describeStyleMarks';
import { setUpReleasedModel } from '@/test/composing/releasedModel';
import { describePromptSound } from '@/test/rendering/describePromptSound';
import { describeRowSound } from '@/test/rendering/describeRowSound';

const compose = setUpReleasedModel();

describeRows(compose);
describeRowSound(compose);
describeStyleMarks(compose);
describePrompts(compose);
describePromptSound(compose);
