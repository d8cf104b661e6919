en: |
  and tomorrow?
  what about Friday
  and the day after tomorrow
  and for mustard
  what about the rice
  wheat
  it is cotton
  in my tomato crop
  how about next week
  tomorrow
  and for two acres
  three hours
  about 40 mm
  and the other one
  for onion
  and in the banana field
  and in Rajkot
  what about Khanna
  and at Tiruppur
  and today
  what about next Monday
  and yesterday
  ten days ago
  two days ago
  maize
hi_latn: |
  aur kal
  aur parso
  sarso ke liye
  gehu
  aur dhan me
  teen ghante
  aur do acre ka
  chane ki fasal
  aur Kota me
  aur aaj
  das din pehle
hi: |
  और कल?
  और परसों
  और सरसों के लिए
  गेहूँ
  धान में
  और सोमवार को
  तीन घंटे
  और दो एकड़ में
  और आलू का
  और गन्ने वाले खेत में
  और इंदौर में
  और आज
  दस दिन पहले
  कपास
ta: |
  நாளைக்கு?
  அப்போ நாளை மறுநாள்
  நெல்
  வாழைக்கு
  அப்புறம் கரும்புக்கு
  மூன்று மணி நேரம்
  இரண்டு ஏக்கருக்கு
  அடுத்த வாரம்
  நெல் வயலில்
  மதுரையில்
  இன்றைக்கு
  பத்து நாள் முன்பு
  அப்போ நாளைக்கு
ta_latn: |
  naalaikku
  appo vazhaikku
  nellukku
  rendu mani neram
  apram karumbu
