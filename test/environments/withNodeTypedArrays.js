const TYPED_ARRAY_GLOBALS = [
  'ArrayBuffer',
  'BigInt64Array',
  'Float32Array',
  'Float64Array',
  'Int16Array',
  'Int32Array',
  'Uint8Array',
];

/** Native addons (audio, inference) accept only Node's own typed arrays, not the sandbox's. */
module.exports = function withNodeTypedArrays(Environment) {
  return class extends Environment {
    constructor(config, context) {
      super(config, context);
      for (const name of TYPED_ARRAY_GLOBALS) this.global[name] = globalThis[name];
    }
  };
};
