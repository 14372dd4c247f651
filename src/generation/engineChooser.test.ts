import { createStore } from 'zustand/vanilla';

import { CancelledError } from '@/src/work/work';
import { buildContext } from '@/test/buildContext';
import { FakeGenerationEngine } from '@/test/fakes/fakeGenerationEngine';

import { createEngineChooser } from './engineChooser';

function setUp(path) {
  const bundlePath = createStore(() => path);
  const model = new FakeGenerationEngine('model');
  const loadModel = jest.fn(async () => model);
  const { status, generate } = createEngineChooser({
    bundlePath,
    loadModel,
    preview: new FakeGenerationEngine(),
  });
  const nextSource = async () => (await generate(buildContext({ bars: 1 }), 1)).source;
  return { bundlePath, model, loadModel, status, nextSource };
}

test('the preview engine is used until the bundle is ready', async () => {
  const { bundlePath, nextSource } = setUp(null);
  expect(await nextSource()).toBe('preview');
  bundlePath.setState('model.onnx');
  expect(await nextSource()).toBe('model');
});

test('the model is loaded once, when first needed', async () => {
  const { loadModel, nextSource } = setUp('model.onnx');
  expect(loadModel).not.toHaveBeenCalled();
  await nextSource();
  await nextSource();
  expect(loadModel.mock.calls).toEqual([['model.onnx']]);
});

test('a model that cannot load hands the clip to the preview engine, and the reason is kept', async () => {
  const { loadModel, status, nextSource } = setUp('model.onnx');
  loadModel.mockRejectedValue(new Error('Bad graph'));

  expect(await nextSource()).toBe('preview');
  expect(status.getState()).toEqual({
    source: 'preview',
    modelProblem: 'The model could not be loaded. The device reported: Bad graph',
  });
});

test('a model that fails while running is released and not asked again', async () => {
  const { model, status, nextSource } = setUp('model.onnx');
  model.failure = new Error('Out of memory');

  expect([await nextSource(), await nextSource()]).toEqual(['preview', 'preview']);
  expect([model.calls.length, model.isReleased]).toEqual([1, true]);
  expect(status.getState().modelProblem).toMatch(/stopped working.*Out of memory/);
});

test('a cancelled job is not held against the model', async () => {
  const { model, status, nextSource } = setUp('model.onnx');
  model.failure = new CancelledError();

  await expect(nextSource()).rejects.toThrow(CancelledError);
  expect(status.getState()).toEqual({ source: 'model', modelProblem: null });
});

test('deleting the model releases it', async () => {
  const { bundlePath, model, nextSource } = setUp('model.onnx');
  await nextSource();
  bundlePath.setState(null);

  expect(await nextSource()).toBe('preview');
  expect(model.isReleased).toBe(true);
});

test('deleting the model while it loads is no problem to report', async () => {
  const { bundlePath, loadModel, status, nextSource } = setUp('model.onnx');
  loadModel.mockRejectedValue(new Error('No such file'));
  const source = nextSource();
  bundlePath.setState(null);

  expect(await source).toBe('preview');
  expect(status.getState().modelProblem).toBeNull();
});

test('a model downloaded afresh gets another try', async () => {
  const { bundlePath, loadModel, nextSource } = setUp('model.onnx');
  loadModel.mockRejectedValueOnce(new Error('Bad graph'));
  await nextSource();
  bundlePath.setState(null);
  bundlePath.setState('model.onnx');

  expect(await nextSource()).toBe('model');
});
