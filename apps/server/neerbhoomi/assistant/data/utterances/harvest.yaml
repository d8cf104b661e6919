en: |
  When can I harvest?
  when will my wheat be ready
  how many days are left until harvest
  how do I know that the watermelon is ripe
  is it time to cut the paddy
  can I harvest this week or will it rain
  when should I dig the potatoes
  when do I start picking cotton
  how should I store the grain
  how dry must the grain be for storage
  how long does maize take to mature
  what are the signs of maturity in groundnut
  how to keep onions from spoiling after harvest
  farmer asked about harvesting time of mustard
  information regarding harvesting of sugarcane
  right stage for harvest of banana bunch
  maturity period of turmeric
  post harvest management of chilli
  storage of wheat grains
  harvsting method of gram
  threshing and drying of soybean
  crop duration of green gram
  cutting time of barley
  plucking time of tomato
  harvesting time
  is the crop ready
  after how many days can it be harvested
  when to pluck the fruits
  how to ripen the bunch after cutting
  what to do with the stubble
  moisture content at harvest
  when to lift the bulbs
  safe storage of pulses
  wheat harvest
  paddy cutting time
  is the banana bunch mature
  the tops have dried can I dig it now
hi_latn: |
  gehu ki katai kab kare
  fasal kab tak pak jayegi
  dhan katne ka sahi samay
  aalu ki khudai kab karni chahiye
  kapas ki chunai kab shuru kare
  sarso kitne din me taiyar hoti hai
  anaj ka bhandaran kaise kare
  pakne ki pehchan kya hai
  tamatar ki tudai kab kare
  kya kal fasal kaat sakte hai
  katai kab hogi
  fasal kab kate
  parali ka kya kare
  fasal kab kategi
  ganna kab katega
  dhan ki katni kab shuru kare
  chane ki gahai kab kare
  rakhe hue chane ko ghun se bachane ka upay
  anaj ko bhandaran me kaise bachaye
hi: |
  कटाई कब करूँ?
  मेरा गेहूँ कब तक पक जाएगा
  धान काटने का सही समय क्या है
  फसल तैयार होने में कितने दिन बाकी हैं
  आलू की खुदाई कब करें
  कैसे पता चलेगा कि फसल पक गई है
  अनाज का भंडारण कैसे करें
  कपास की चुनाई कब शुरू करूँ
  क्या इस हफ्ते फसल काट लूँ
  मिर्च की तुड़ाई कब होगी
  फसल कब काटनी चाहिए
  फसल कब तैयार होगी
  पराली का क्या करें
  लहसुन कब निकालना चाहिए
  मूंगफली कब खोदें
  गेहूँ की कटाई
  कंबाइन कब चलवाऊँ
  दाने में कितनी नमी पर काटें
  गन्ना कब कटेगा
  कटाई में कितने दिन बचे हैं
  तरबूज पका या नहीं कैसे जानें
ta: |
  எப்போ தார் போடும்
  வாழைத் தார் எப்போ வெட்டலாம்
  குலை எப்போது வரும்
  எப்போது அறுவடை செய்யலாம்?
  நெல் அறுவடைக்கு இன்னும் எத்தனை நாள்
  வாழைத்தார் எப்போது வெட்டலாம்
  பயிர் முற்றிவிட்டதை எப்படித் தெரிந்துகொள்வது
  நிலக்கடலை எப்போ பிடுங்கலாம்
  தானியத்தை எப்படிச் சேமிப்பது
  கரும்பு வெட்ட சரியான நேரம்
  இந்த வாரம் அறுக்கலாமா
  பருத்தி எப்போது பறிக்க வேண்டும்
  மஞ்சள் அறுவடைக்குத் தயாரா
  பயிர் எப்போது தயாராகும்
  எத்தனை நாளில் அறுவடைக்கு வரும்
  நெல் அறுவடை
  அறுப்பு மிஷின் எப்போ விடலாம்
  கதிர் முத்திடுச்சா
  தேங்காய் எத்தனை நாளுக்கு ஒரு முறை வெட்டணும்
  கிழங்கு எப்போ தோண்டலாம்
ta_latn: |
  aruvadai eppo pannalam
  nel arukka innum ethana naal
  vazhai thaar eppo vettalam
  kadalai eppo pudungalam
  payir muthiducha nu eppadi theriyum
  nellai eppadi semikkanum
  eppo vettalam
  aruvadaikku ready ah
