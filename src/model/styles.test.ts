import { describeStyleMarks } from '@/test/composing/describeStyleMarks';
import { describeVariety } from '@/test/composing/describeVariety';
import { setUpReleasedModel } from '@/test/composing/releasedModel';

const compose = setUpReleasedModel();

describeStyleMarks(compose, { rowsPerStyle: 1 });
describeVariety(compose, { styles: ['house'], columns: ['Drums'] });
