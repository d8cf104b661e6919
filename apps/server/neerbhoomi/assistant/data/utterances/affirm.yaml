en: |
  Yes
  yes please
  yeah
  yes that is right
  correct
  okay
  ok save it
  sure go ahead
  yes I see that
  yes it does
  yes exactly
  yep
hi_latn: |
  haan
  ha ji
  ji haan
  theek hai
  haan likh do
  sahi hai
  bilkul
  han aisa hi hai
hi: |
  हाँ
  जी हाँ
  हां जी
  ठीक है
  हाँ दर्ज कर दो
  सही है
  बिल्कुल
  हाँ ऐसा ही है
  जी
ta: |
  ஆம்
  ஆமாம்
  ஆமா
  சரி
  ஆமாங்க
  சரி பதிவு செய்யுங்கள்
  ஆமா அப்படித்தான் இருக்கு
  சரிங்க
ta_latn: |
  aama
  aamam
  sari
  seri pannunga
  aamanga
  aama appadi thaan
