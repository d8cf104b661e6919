en: |
  thank you
  thanks a lot
  ok thanks
  that is all
  bye
  goodbye
  nothing else
  that was helpful
  good night
hi_latn: |
  dhanyavad
  shukriya
  bas itna hi
  accha theek hai dhanyawad
  alvida
hi: |
  धन्यवाद
  शुक्रिया
  बहुत बहुत धन्यवाद
  बस इतना ही
  और कुछ नहीं
  फिर मिलेंगे
ta: |
  நன்றி
  ரொம்ப நன்றி
  அவ்வளவுதான்
  போதும்
  போய் வருகிறேன்
ta_latn: |
  nandri
  romba nanri
  avvalavu thaan
  podhum
