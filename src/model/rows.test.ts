import { describeBassAndKick } from '@/test/composing/describeBassAndKick';
import { describeRows } from '@/test/composing/describeRows';
import { setUpReleasedModel } from '@/test/composing/releasedModel';
import { describeRowSound } from '@/test/rendering/describeRowSound';

const compose = setUpReleasedModel();

describeRows(compose, { rowCount: 12 });
describeRowSound(compose, { rowCount: 2 });
describeBassAndKick(compose);
