import { describeVariety } from '@/test/composing/describeVariety';
import { setUpReleasedModel } from '@/test/composing/releasedModel';

describeVariety(setUpReleasedModel());
