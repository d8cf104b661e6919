en: |
  How do I control weeds?
  my wheat is full of weeds
  which herbicide should I use in paddy
  when should I do the first weeding
  grass is growing between the rows
  how to kill nut grass
  what do I spray for broad leaf weeds
  how to remove weeds without chemicals
  what is the dose of pendimethalin
  how do I get rid of parthenium
  unwanted plants are choking the crop
  when to hoe the cotton
  farmer asked about weed control in soybean
  information regarding weed management in onion
  weedicide for sugarcane
  control of phalaris minor in wheat
  narrow leaf weed control in barley
  pre emergence herbicide for groundnut
  post emergence weedicide in maize
  asked about weed managment in direct sown rice
  weeds problem in garlic
  control of bathua and wild oat
  orobanche in mustard
  cuscuta control
  herbiside for paddy nursery
  use of glyphosate on bunds
  2,4-D spray in wheat
  weed management
  weed killer for standing crop
  how to control motha and doob
  atrazine dose in maize
  wild plants in the field
  control of algae and sedges in rice
  wheat weedicide
  herbicide after first irrigation
hi_latn: |
  gehu me kharpatwar ki dawa
  dhan me kharpatvar niyantran kaise kare
  gulli danda ke liye kya dale
  khet me ghas bahut ho gayi hai
  motha kaise khatam kare
  chaudi patti wale kharpatwar ki dawai
  sakri patti ki ghaas ka upay
  nirai gudai kab kare
  soyabean me nindai nashak bataye
  pyaj me ghas marne ki dava
  bathua ki roktham
  ganne me khar patwar nashi
  kharpatwar nashak dawa ki matra
  mandusi ki dawai
  nindai kaise kare
  pehle pani ke baad ghas ki dawa
  khet me kachra bahut ho gaya koi dawai
  mungfali me ninda nashak bataye
  kanak vich nadin marne ki spray
  pyaj me ghas marne wali dawa
  aalu me faltu paudhe ug aaye hai
  ganne ki gudai kitni baar kare
  makka me chara bahut jam gaya hai
  urad me chara mar dawa
  rijka me amarbel ka ilaj
  ganne me 2 4 d ka prayog
  pendimethalin kab dalni chahiye
  dhan me sawa aur motha
hi: |
  खरपतवार कैसे रोकूँ?
  गेहूँ में गुल्ली डंडा की दवा बताओ
  धान में घास बहुत उग आई है
  निराई गुड़ाई कब करनी चाहिए
  चौड़ी पत्ती वाले खरपतवार के लिए क्या छिड़कें
  मोथा कैसे खत्म करें
  सोयाबीन में कौन सा खरपतवारनाशी डालें
  बिना दवा के घास कैसे हटाएँ
  प्याज में खरपतवार नियंत्रण
  बथुआ और जंगली जई का उपाय
  खेत में खरपतवार बहुत हो गया है
  घास मारने की दवा कौन सी है
  गेहूँ में घास
  खेत में जंगली पौधे उग आए
  सांवा घास कैसे मारें
  घास की दवा बुवाई के कितने दिन बाद डालें
ta: |
  களையை எப்படிக் கட்டுப்படுத்துவது?
  நெல் வயலில் களை அதிகமாக இருக்கு
  எந்தக் களைக்கொல்லி அடிக்கலாம்
  முதல் களை எப்போது எடுக்க வேண்டும்
  கோரைப் புல்லை அழிப்பது எப்படி
  நிலக்கடலையில் களை மேலாண்மை
  கரும்பில் புல் மண்டிக் கிடக்கு
  மருந்து இல்லாமல் களைகளை அகற்ற வழி
  பார்த்தீனியம் ஒழிக்க என்ன செய்வது
  உளுந்துக்கு களை மருந்து சொல்லுங்கள்
  களை எடுக்க என்ன செய்யலாம்
  அருகம்புல்லை எப்படி அழிப்பது
  நெல்லில் களை
  வயலில் புல் பூண்டு அதிகம்
ta_latn: |
  nellula kalai adhigama irukku
  enna kalaikolli adikkalam
  kalai eppo edukkanum
  korai pul azhikka marundhu
  vayalla pullu neraya irukku
  kalai marunthu sollunga
