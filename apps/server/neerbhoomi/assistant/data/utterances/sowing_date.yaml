en: |
  When should I sow?
  when is the right time to sow wheat
  is it too late to plant potato
  can I sow moong now
  which month is best for planting sugarcane
  when do I transplant paddy
  what is the last date for sowing mustard
  when should I start the onion nursery
  what can I sow this month
  which crop should I grow after wheat
  how far apart should I plant banana
  what spacing for cotton
  how do I grow turmeric
  which season suits groundnut
  can maize be sown in February
  farmer asked about sowing time of gram
  information regarding sowing period of barley
  suitable season for black gram
  planting time of tomato
  sowing date of summer sesame
  showing time of pea
  time of transplanting in chilli
  nursery raising time for cauliflower
  asked about sowing season for samba paddy
  optimum time for soybean sowing
  late sowing of lentil
  sowing method of sunflower
  row to row distance in pigeon pea
  cultivation practices of watermelon
  package of practices for castor
  crops to be sown in rabi season
  sowing time
  best time for plantation of lemon
  when to raise seedlings
  can we sow wheat in the last week of December
  ideal season for cultivation of sunflower
  suitable crop for this season
  time of sowing of okra
  which intercrop can I grow in sugarcane
  sowing time of early varieties
  when to sow the hybrid
  last date of sowing for late variety
  sowing time in irrigated condition
  can I sow after this rain
  wheat sowing
  am I late for sowing
hi_latn: |
  gehu ki buvai kab kare
  sarso bone ka sahi samay
  dhan ki ropai kab karni chahiye
  kya abhi chana bo sakte hai
  aalu lagane ka samay bataye
  moong ki bijai kab tak kar sakte hain
  pyaj ki nursery kab dale
  is mahine kaun si fasal lagaye
  ganne ki buwai ka time
  makka kis mahine me boya jata hai
  paudhe se paudhe ki duri kitni rakhe
  tamatar ki kheti kaise kare
  urad ki buai ki jankari
  kab boye
  abhi buvai kar sakte hai kya
  bone ka time kya hai
  paudh kab lagaye
  chana kab boya jata hai
  ropai ka samay
  bichda dalne ka samay kya hai
  jhone ki paniri kab lagaye
  soyabean ki boni kab karni chahiye
  dhan ki ropni kab tak ho jani chahiye
  pyaj ki nursery kis mahine me dali jati hai
  is samay lauki lagai ja sakti hai kya
  garmi me makka kab lagate hai
  barsat me bhindi kab lagti hai
  sardi me kaun si sabji boye
hi: |
  बुवाई कब करूँ?
  गेहूँ बोने का सही समय क्या है
  धान की रोपाई कब करनी चाहिए
  क्या अभी सरसों बो सकते हैं
  आलू किस महीने में लगाएँ
  चने की बुआई की आखिरी तारीख
  प्याज की नर्सरी कब डालें
  इस महीने कौन सी फसल बोऊँ
  मूंग की बिजाई में देर तो नहीं हो गई
  कतार से कतार की दूरी कितनी रखें
  हल्दी की खेती कैसे करें
  मक्का कब बोएँ
  इसे कब बोना चाहिए
  क्या दिसंबर में गेहूँ बो सकते हैं
  पौधे कब लगाएँ
  बारिश के बाद बुवाई कर दूँ क्या
  गेहूँ की बुवाई
  सरसों कब तक बो सकते हैं
  अगेती आलू कब लगता है
  पौध कितने दिन की होने पर रोपें
ta: |
  எப்போது விதைக்கலாம்?
  நிலக்கடலை விதைக்க ஏற்ற பட்டம் எது
  சம்பா நெல் எப்போது நடவு செய்ய வேண்டும்
  இப்போது உளுந்து விதைக்கலாமா
  வாழை எந்த மாதத்தில் நடலாம்
  குறுவைக்கு நாற்று எப்போ விடணும்
  இந்த மாதம் என்ன பயிர் போடலாம்
  எள் விதைப்புக்கு சரியான காலம்
  கரும்பு நடவுக்கு ஏற்ற பருவம்
  செடிக்குச் செடி இடைவெளி எவ்வளவு
  மஞ்சள் சாகுபடி செய்வது எப்படி
  எந்த மாதம் விதைக்க வேண்டும்
  ஆடிப் பட்டத்தில் என்ன விதைக்கலாம்
  எப்போது பயிரிடலாம்
  தை மாதத்தில் எள் போடலாமா
  இனி சோளம் போட்டால் தாமதமா
  நெல் விதைப்பு
  எள்ளுக்கு எந்தப் பட்டம்
  எத்தனை நாள் நாற்றை நடணும்
  தாளடி நடவு எப்போ ஆரம்பிக்கணும்
  இந்த சீசனில் பருத்தி போடலாமா
ta_latn: |
  nel eppo vidhaikkanum
  ulundhu ippo vithaikkalama
  vazhai endha maasam nadalam
  kadalai poda nalla pattam edhu
  samba nadavu eppo pannanum
  naathu eppo vidanum
  indha maasam enna payir podalam
  endha pattam la podanum
  ippo nadalama
