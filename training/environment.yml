name: padbloom-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - onnx=1.21
  - numpy
  - mypy
