- code: model_written
  title: Written by a language model and not checked against a publication
  publisher: NeerBhoomi
