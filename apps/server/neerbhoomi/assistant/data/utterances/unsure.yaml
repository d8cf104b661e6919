en: |
  Not sure
  I do not know
  I don't know
  I have not checked
  maybe
  no idea
  I cannot tell
hi_latn: |
  pata nahi
  malum nahi
  shayad
  dekha nahi hai
hi: |
  पता नहीं
  मालूम नहीं
  शायद
  मैंने देखा नहीं
  कह नहीं सकता
ta: |
  தெரியவில்லை
  தெரியல
  எனக்குத் தெரியாது
  பார்க்கவில்லை
  இருக்கலாம்
ta_latn: |
  theriyala
  theriyadhu
  paakkala
