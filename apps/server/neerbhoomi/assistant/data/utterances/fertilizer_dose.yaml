en: |
  How much urea?
  how much urea should I put on my wheat
  how many bags of DAP do I need
  when is the next dose of fertilizer
  which fertilizer should I apply now
  can I apply urea today
  should I give urea before or after watering
  how much potash for two acres of potato
  what do I put at sowing as basal dose
  how much manure per acre
  can I use SSP in place of DAP
  how do I use nano urea
  how much zinc sulphate for paddy
  what should I feed each banana plant
  can I spray NPK 19 19 19
  is it fine to top dress before rain
  how do I get my soil tested
  how to make vermicompost
  when to apply gypsum to groundnut
  farmer asked about fertilizer dose in maize
  information regarding nutrient management in cotton
  fertiliser recommendation for sugarcane
  top dressing fertilizer for paddy
  asked about basal fertilizer application for black gram
  fertlizer managment in onion
  micronutrient application in coconut
  dose of sulphur in mustard
  boron spray in cauliflower
  zinc deficiency in rice
  nutrient deficiency management in chilli
  fertigation schedule for tomato
  water soluble fertilizer for watermelon
  use of bio fertilizer in gram
  foliar spray of urea in wheat
  NPK ratio for soybean
  manure and fertilizers for mango trees
  quantity of nitrogen and phosphorus at sowing time
  organic manure information
  DAP spray for pulses
  fertilizer at first irrigation
  nutrient management
  fertilizer use and availability
  how to correct iron deficiency
  magnesium sulphate dose
  calcium nitrate for tomato
  micro nutrient mixture for paddy
  how much nitrogen for late sown wheat
  soil testing information
  how to treat alkaline soil
  green manure crops
  how to prepare jeevamrut
  which fertilizer for fruiting trees
  can urea and zinc be applied together
  manuring for coconut palms
  potash at flowering stage
  fertilization schedule
  fertilizer for irrigated maize
  dose for rainfed groundnut
  fertilizer for more tillering
  nutrient spray for flowering
  fertilizer dose for hybrid variety
  urea for wheat
  what should I apply at tillering
  which fertilizer before irrigation in mustard
  nitrogen to apply at each watering
hi_latn: |
  gehu me urea kitna dale
  dhan me khad ki matra bataye
  ek acre me kitni bori dap lagegi
  ganne me kaun sa khad dale
  sarso me urvarak ki jankari
  aalu me potash kab dena hai
  zinc kitna dalna chahiye
  buvai ke samay kitna khaad de
  pehle pani par yuriya kitna de
  gobar ki khad kitni dale
  npk ka spray kaise kare
  poshak tatva prabandhan bataye
  nano urea ka prayog kaise kare
  mitti ki janch kaise karaye
  makka me dusri khad kab dale
  pyaj me sulphur dal sakte hai kya
  khad kab dale
  super phosphate kitna dale
  jaivik khad kaise banaye
  zinc ki kami hai kya dale
  badhwar ke liye kaun si khad de
  pani ke sath kitna urea dale
  gehu ki khad
  kitne katte urea
  mungfali me gypsum kab dale
  pyaj me gandhak ki matra
  ganne me mitti chadhate samay kya khad de
  dusre pani ke sath kya dalna chahiye
  sarso me sinchai ke bad kya de
  aalu me pahli sinchai par kya dale
  dhan me is samay kya dal sakte hai
hi: |
  यूरिया कितना डालूँ?
  गेहूँ में कितनी बोरी यूरिया लगेगी
  अगली खाद कब देनी है
  धान में डीएपी और पोटाश की मात्रा बताओ
  दो एकड़ आलू में कितनी खाद डालें
  अभी कौन सा उर्वरक डालना चाहिए
  क्या आज यूरिया डाल सकता हूँ
  बुवाई के समय कौन सी खाद दें
  जिंक सल्फेट कितना डालना है
  गोबर की खाद प्रति एकड़ कितनी
  नैनो यूरिया का छिड़काव कैसे करें
  मिट्टी की जाँच कैसे कराऊँ
  गन्ने में पोषक तत्व कितने चाहिए
  खाद पानी से पहले डालूँ या बाद में
  एनपीके कितना देना चाहिए
  खाद कितनी डालूँ
  जिंक की कमी कैसे दूर करें
  केंचुआ खाद कैसे बनाएँ
  गेहूँ की खाद
  एक बीघे में कितने कट्टे यूरिया
  पहले पानी पर क्या डालूँ
  कल्ले निकलते समय क्या देना है
  सुपर फास्फेट कितना लगेगा
  बारिश से पहले यूरिया छिटक दूँ क्या
  लहसुन में गंधक कब डालें
ta: |
  யூரியா எவ்வளவு போட வேண்டும்?
  நெல்லுக்கு எத்தனை மூட்டை யூரியா
  அடுத்த உரம் எப்போது இட வேண்டும்
  வாழைக்கு என்ன உரம் வைக்கணும்
  ஒரு ஏக்கருக்கு டிஏபி எவ்வளவு
  அடியுரம் என்ன போடலாம்
  கரும்புக்கு மேலுரம் அளவு சொல்லுங்கள்
  தென்னைக்கு பொட்டாஷ் எவ்வளவு
  நிலக்கடலைக்கு ஜிப்சம் எப்போது போடணும்
  தொழு உரம் எவ்வளவு இட வேண்டும்
  நுண்ணூட்டச் சத்து எப்படிக் கொடுப்பது
  மண் பரிசோதனை எப்படிச் செய்வது
  இன்று உரம் போடலாமா
  உர மேலாண்மை பற்றி சொல்லுங்கள்
  என்ன உரம் போடணும்
  துத்தநாகக் குறைபாட்டுக்கு என்ன இடுவது
  மண்புழு உரம் எப்படித் தயாரிப்பது
  நெல் உரம்
  தூர் கட்டும் போது என்ன போடணும்
  ஒரு மரத்துக்கு எத்தனை கிராம் பொட்டாஷ்
  காம்ப்ளக்ஸ் எத்தனை மூட்டை
  மழைக்கு முன் யூரியா போடலாமா
  ஜிங்க் சல்பேட் எவ்வளவு
  எள்ளுக்கு ஜிப்சம் போடணுமா
ta_latn: |
  nellukku urea evlo podanum
  vazhaikku enna uram vaikkanum
  oru acre ku ethana mootai dap
  adi uram enna podalam
  mel uram eppo podanum
  thennaikku potash alavu sollunga
  gypsum eppo podanum
  uram evvalavu thevai
  complex uram evlo
  urea eppo podanum
