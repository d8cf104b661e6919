en: |
  Which variety is best?
  which wheat variety should I sow
  suggest a good hybrid of maize
  how much seed do I need per acre
  which paddy gives the highest yield
  is there a short duration variety of moong
  which seed is good for late sowing
  tell me a disease resistant tomato variety
  how do I treat the seed before sowing
  where can I get certified seed
  how many kilos of seed for my field
  which type of banana should I plant
  how many seedlings for one acre
  farmer asked about varieties of mustard
  information regarding improved varieties of gram
  high yielding variety of soybean
  seed rate of barley
  asked about suitable paddy varieties for kuruvai season
  late sown verity of wheat
  early varities of pea
  hybrid seeds of chilli
  seed treatment in groundnut
  seed availability of black gram
  information about HD 2967
  characteristics of Pusa Basmati 1121
  drought tolerant variety for rainfed area
  seed quantity per hectare for onion
  best Bt cotton seed
  new sugarcane cultivar
  How much seed?
  How do I treat the seed?
  variety information
  which variety suits late sowing in December
  seed requirement per bigha
  rust resistant varieties
  duration and yield of ADT 45
  details of CO 86032 variety
  seed treatment with fungicide before sowing
  where to buy seedlings
  recommended varieties for kharif sowing
  variety for irrigated condition
  varieties that need less irrigation
  early maturing variety
  which variety is ready for harvest soonest
  which is better Sharbati or Lokwan
  variety with a good market price
  wheat variety
  paddy seed
  best seed for mustard
hi_latn: |
  gehu ki acchi kism bataye
  dhan ki unnat kisme
  sarso ki prajati ki jankari
  ek acre me kitna beej lagega
  chane ki beej dar kya hai
  makka ka kaun sa hybrid lagaye
  pacheti gehu ki variety
  beej upchar kaise kare
  jyada paidawar wali kism kaun si hai
  moong ka bij kaha milega
  aalu ki ageti prajatiya
  kaun sa beej boye
  beej kitna lagega
  beej ki matra bataye
  der se bone wali kism
  veraity ke bare me jankari
  jaldi pakne wali kism
  kam pani wali variety
  kaun sa gehu lagaye
  dhan ka beej
hi: |
  कौन सी किस्म अच्छी है?
  गेहूँ की उन्नत किस्में बताइए
  एक एकड़ में कितना बीज लगेगा
  धान की कम दिन वाली प्रजाति कौन सी है
  देर से बुवाई के लिए कौन सा बीज लें
  मक्का का अच्छा हाइब्रिड बताओ
  बीज उपचार कैसे करें
  चने की बीज दर क्या है
  सबसे ज़्यादा पैदावार वाली वैरायटी
  प्रमाणित बीज कहाँ मिलेगा
  बीज कितना लगेगा?
  कौन सा बीज बोना चाहिए
  रोग रोधी किस्म बताइए
  जल्दी पकने वाली किस्म बताओ
  कौन सा चना बोऊँ
  गेहूँ की किस्म
  कौन सा धान लगाऊँ
  कम पानी में होने वाली सरसों कौन सी है
  एक बीघे में कितने किलो बीज
ta: |
  எந்த ரகம் நல்லது?
  சம்பாவுக்கு ஏற்ற நெல் ரகங்கள் எவை
  ஒரு ஏக்கருக்கு எவ்வளவு விதை வேண்டும்
  அதிக மகசூல் தரும் உளுந்து ரகம்
  குறுகிய கால இரகம் சொல்லுங்கள்
  விதை நேர்த்தி எப்படிச் செய்வது
  நிலக்கடலை விதை அளவு என்ன
  மக்காச்சோளத்தில் நல்ல வீரிய ஒட்டு எது
  சான்று விதை எங்கே கிடைக்கும்
  எந்த வகை வாழை நடலாம்
  எவ்வளவு விதை வேண்டும்?
  குறுவைக்கு எந்த ரகம் நடலாம்
  வறட்சி தாங்கும் ரகம் எது
  சீக்கிரம் அறுவடைக்கு வரும் ரகம் எது
  பொன்னி நல்லதா ஐஆர் 20 நல்லதா
  நெல் ரகம்
  எந்த நெல் போடலாம்
  கம்மி நாள் நெல் எது
  ஏக்கருக்கு எத்தனை கன்று வேணும்
  எத்தனை கிலோ விதை நெல் தேவை
ta_latn: |
  endha nel ragam nalladhu
  acre ku evlo vidhai venum
  ulundhu la nalla variety sollunga
  vithai nerthi eppadi pannanum
  adhiga magasool tharum rakam edhu
  vidhai alavu enna
  endha vidhai vaangalam
  kuraintha naal ragam
