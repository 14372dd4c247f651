/** Arrays handed to the phone's runtime must fill their buffers: it ignores a view's offset. */
export interface Tensor {
  data: Float32Array | Int32Array;
  dims: readonly number[];
}

/** A neural network, loaded and ready to run. */
export interface Network {
  run(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
  /** Frees its memory. Wait for any run to finish first. */
  release(): Promise<void>;
}

/** Runs neural networks on the device. */
export interface Inference {
  /** Rejects if the runtime cannot start or the bytes are not an ONNX model. */
  load(bundle: Uint8Array): Promise<Network>;
}
