en: |
  Why?
  why is that
  why so
  why do you say so
  what is the reason
  how do you know
  explain that
  why not
  tell me more
  how did you work that out
hi_latn: |
  kyon
  kyu
  aisa kyun
  kya wajah hai
  aapko kaise pata
  aur batao
hi: |
  क्यों?
  ऐसा क्यों
  इसकी वजह क्या है
  आपको कैसे पता
  समझाइए
  क्यों नहीं
  और बताइए
ta: |
  ஏன்?
  ஏன் அப்படி
  அதற்கு என்ன காரணம்
  எப்படிச் சொல்கிறீர்கள்
  விளக்குங்கள்
  எதனால்
  இன்னும் சொல்லுங்கள்
ta_latn: |
  yen
  yen appadi
  edhukku
  eppadi solreenga
  innum sollunga
