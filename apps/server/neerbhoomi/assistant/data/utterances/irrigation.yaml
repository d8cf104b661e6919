en: |
  Should I water today?
  should I water my field today
  does my wheat need water
  when should I irrigate next
  how much water should I give
  how long do I run the pump
  how many hours should the motor run today
  is it time to water the cotton
  do I need to irrigate tomorrow
  can I skip watering this week
  when is the next watering due
  which part of the field needs water first
  where should I water
  how many litres for each banana plant
  how long should I keep the drip on
  is the soil dry
  is there enough moisture in my field
  what does the soil sensor say
  what is the soil moisture now
  rain is coming so should I still water
  should I wait for the rain or irrigate
  the canal turn is on Friday should I take water
  how deep should the water stand in paddy
  when do I stop watering before harvest
  how often must onions be watered
  power comes at night should I start the tube well
  how many waterings does mustard need
  when to give the first water after sowing
  can I water gram while it is flowering
  when should I water my field
  how much water does my crop need
  farmer asked about irrigation in wheat
  asking about irrigation schedule of potato crop
  information regarding water management in sugarcane
  first irrigation time in barley
  second irrigation in mustard after how many days
  critical stages of irrigation in maize
  water requirement of groundnut
  irrigation interval for garlic
  query on number of irrigations in lentil
  want to know about irigation in chickpea
  irrigtion managment in paddy
  tell me about last irrigation in wheat crop
  drip irrigation timing for tomato
  information about sprinkler irrigation method
  asked about alternate wetting and drying
  how to save water in summer crop
  how to drain excess water from the field
  proper time of watering in pea
  life saving irrigation for soybean
  can I irrigate the mustard now
  is irrigation needed at pod filling
  I have not watered for two weeks should I
  I will water tomorrow is that fine
  when did I last water
  water schedule for coconut trees
  gap between irrigations in summer moong
  watering of young mango plants
  how much water per tree by drip
  my drippers are clogged
  the tube well water is salty can I use it
  light irrigation after sowing
  farmer wants to know time of irrigation in cumin
  is three hours of pumping enough
  do I need to water
  asked whether to give water to wheat at grain filling
  the soil is cracking should I give water
  it drizzled in the night do I still have to irrigate
  irrigation after applying urea
  water management in zero till sown wheat
  when to water after weedicide spray
  should I water before the harvest
  irrigation at flowering and seed setting
  the top soil looks dry is it time to run the motor
  which field needs water
  wheat watering
  how many minutes of drip
  is my field too dry
  can it wait two more days without water
hi_latn: |
  aaj pani du kya
  gehu me pani kab lagaye
  gehun mein pehla paani kitne din par dena chahiye
  sarso me sinchai kab kare
  chane me sichai ki jankari
  pump kitne ghante chalau
  motor kitni der chalani hai
  khet me nami kitni hai
  agla pani kab dena hai
  dhan me kitna pani bhar ke rakhe
  aalu me kitni sinchai lagti hai
  ganne ki fasal me sichayi kitne din ke antar par kare
  kya abhi pani laga sakte hai
  drip kitne minute chalaye
  kal tubewell chalana padega kya
  makka me dusra pani kab de
  matar me phool aane par pani de sakte hain kya
  khet ko paani ki jarurat hai kya
  sinchai prabandhan ke bare me bataye
  aakhri pani kab band kare
  kis hisse me pehle pani du
  mitti sukhi hai kya pani dena chahiye
  gehu me teesra pani kab dena hai
  pani dene ka sahi samay bataye
  maine abhi tak pani nahi diya
  kitne pani lagte hai
  palewa kab kare
  jeere me sinchai kitne din baad
  ped ko kitna pani de
  barish ho gayi thi ab sinchai kab kare
  khad dalne ke baad pani kab de
  buvai ke kitne din baad pani lagana hai
  gehu ki sinchai
  kis khet me pani dena hai
  nahar ka pani aaya hai laga du
  paani kitna chahiye
  khet me abhi geela hai pani ruk sakta hai kya
  gehu me patwan kab kare
  pyaj me kitne din ke antar par pani de
  dhaniya me sinchai prabandhan
  palewa kab karna chahiye
hi: |
  क्या आज पानी दूँ?
  क्या आज पानी देना चाहिए
  गेहूँ में आज पानी दूँ या रुकूँ
  अगली सिंचाई कब करनी है
  खेत में कितना पानी देना है
  पंप कितने घंटे चलाऊँ
  मोटर कितनी देर चलानी पड़ेगी
  मिट्टी में नमी कितनी है
  सेंसर क्या बता रहा है
  किस हिस्से में पहले पानी लगाऊँ
  धान में कितना पानी खड़ा रखें
  सरसों में पहला पानी कब लगाएँ
  आलू में कुल कितनी सिंचाई लगती हैं
  ड्रिप कितनी देर चलाऊँ
  बारिश आने वाली है तो सिंचाई रोक दूँ क्या
  क्या मेरे खेत को पानी की ज़रूरत है
  कल नहर की बारी है पानी ले लूँ
  कटाई से कितने दिन पहले पानी बंद करें
  एक पौधे को कितने लीटर पानी चाहिए
  पानी कब देना है
  सिचाई कितने दिन बाद करूं
  ट्यूबवेल आज चलाना है या नहीं
  मैंने अभी तक पानी नहीं दिया क्या दे दूँ
  पानी दूँ या नहीं
  कितने दिन के अंतर पर पानी लगाना चाहिए
  पिछली बार पानी कब दिया था
  क्या तीन घंटे पानी देना काफी है
  खेत सूखा लग रहा है सिंचाई करूँ
  बारिश हो चुकी है फिर भी पानी देना पड़ेगा क्या
  ठंड में सिंचाई करनी चाहिए या नहीं
  किस खेत में पानी देना है
  गेहूँ की सिंचाई
  कितने इंच पानी भरूँ
  दो दिन और बिना पानी के चल जाएगा क्या
  इंजन कितनी देर चलाना होगा
  खेत में अभी गीलापन है पानी रोकूँ
  फव्वारा कितने घंटे चलाएँ
  धान का खेत सूख गया है पानी भर दूँ
  गन्ने को गर्मी में कितने दिन पर पानी चाहिए
  दूसरा पानी कितने दिन पर लगेगा
ta: |
  இன்று தண்ணீர் பாய்ச்சலாமா?
  இன்னைக்கு தண்ணி விடணுமா
  அடுத்த பாசனம் எப்போது
  வயலுக்கு எவ்வளவு தண்ணீர் வேண்டும்
  மோட்டார் எத்தனை மணி நேரம் ஓட்டணும்
  வாழைக்கு ஒரு மரத்துக்கு எத்தனை லிட்டர் தண்ணீர்
  சொட்டு நீர் எவ்வளவு நேரம் விட வேண்டும்
  மண்ணில் ஈரம் இருக்கிறதா
  சென்சார் என்ன சொல்லுது
  எந்தப் பகுதிக்கு முதலில் தண்ணீர் விட வேண்டும்
  நெல் வயலில் எவ்வளவு தண்ணீர் நிறுத்த வேண்டும்
  கரும்புக்கு எத்தனை நாளைக்கு ஒரு முறை தண்ணி கட்டணும்
  நிலக்கடலையில் நீர் மேலாண்மை பற்றி சொல்லுங்கள்
  மழை வரும் என்றால் பாசனத்தை நிறுத்தலாமா
  அறுவடைக்கு முன் எப்போது தண்ணீரை நிறுத்த வேண்டும்
  நாளைக்கு நீர் பாய்ச்ச வேண்டுமா
  உளுந்துக்கு முதல் தண்ணீர் எப்போது
  எப்போது தண்ணீர் பாய்ச்ச வேண்டும்
  நீர்ப்பாசனம் தேவையா
  இன்னும் தண்ணீர் விடவில்லை விடலாமா
  எத்தனை நாள் இடைவெளியில் நீர் பாய்ச்சுவது
  தென்னைக்குத் தினமும் எவ்வளவு தண்ணீர்
  மூன்று மணி நேரம் பாய்ச்சினால் போதுமா
  வெயில் அதிகம் மோட்டார் ஓட்டணுமா
  எந்த வயலுக்குத் தண்ணீர் தேவை
  நெல் பாசனம்
  வயல் காய்ஞ்சு போச்சு தண்ணி விடவா
  இன்னும் ரெண்டு நாள் தண்ணி இல்லாம தாங்குமா
  வாய்க்காலில் தண்ணி வருது பாய்ச்சவா
  எத்தனை அங்குலம் தண்ணி நிக்கணும்
  ட்ரிப் எத்தனை நிமிஷம் ஓடணும்
  காய்ச்சலும் பாய்ச்சலும் எப்படி செய்வது
  மண் ஈரப்பதம் எவ்வளவு
  எந்த பக்கம் தண்ணி அதிகமா தேவைப்படுது
ta_latn: |
  innaiku thanni vidanuma
  vayalukku eppo thanni paichanum
  motor evlo neram odanum
  vazhaikku evvalavu thanneer venum
  adutha pasanam eppo
  sottu neer evlo neram vidanum
  mannula eeram irukka
  nellukku thanni eppo kattanum
  naalaikku thanni paaichalama
  karumbukku ethana naalukku oru thanni
  thanni vidalama venama
  water eppo vidanum
  drip ethana nimisham odanum
  vayal kaanju pochu thanni vidava
  nel ku thanni thevaiya
