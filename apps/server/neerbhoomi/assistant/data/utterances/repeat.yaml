en: |
  say that again
  please repeat
  can you repeat that
  I did not hear you
  once more
  sorry what
  pardon
  come again
  I did not understand
hi_latn: |
  phir se bolo
  dobara bataiye
  ek baar aur
  sunai nahi diya
  samajh nahi aaya
hi: |
  फिर से बोलो
  दोबारा बताइए
  एक बार और कहिए
  सुनाई नहीं दिया
  समझ नहीं आया
  क्या कहा
ta: |
  மறுபடியும் சொல்லுங்கள்
  திரும்பச் சொல்லுங்க
  இன்னொரு முறை
  கேட்கவில்லை
  புரியவில்லை
  மீண்டும் சொல்
ta_latn: |
  marubadiyum sollunga
  thirumba sollu
  innoru thadava
  kekkala
  puriyala
