en: |
  how do I control stem borer in rice
  there are aphids on my mustard
  what should I spray for whitefly
  my wheat has yellow rust
  which medicine kills pink bollworm
  termites are eating my sugarcane
  how to get rid of rats in the field
  caterpillars have attacked the gram
  what is the treatment for late blight
  is there an organic cure for thrips
  insects are all over my brinjal
  my crop has some fungus
  how do I prevent blast
  which pesticide for fall armyworm and how much
  how can I keep wild boar and nilgai out
  what pests should I watch for now
  how do I use pheromone traps
  can I use monocrotophos on tomato
  what is the dose of imidacloprid
  how to make neem spray for insects
  farmer asked about sucking pest control in cotton
  information regarding control of leaf folder in paddy
  asking about fungal disease in soybean
  control measure of fruit and shoot borer in brinjal
  brown plant hopper management
  leaf curl virus in chilli
  wilt disease in pigeon pea
  root rot problem in groundnut
  powdery mildew on mango
  attack of mealy bug in papaya
  infestation of red spider mite in okra
  asked about rhinoceros beetle management in coconut
  sigatoka leaf spot in banana
  plant protection in onion
  plant protection measures for cabbage
  insect attack on moong
  yellow mosaic in black gram
  pod borar controll in gram
  sheath blite in paddy crop
  how to control larva in maize
  damping off in nursery
  fruit fly in bitter gourd
  bacterial canker of lemon
  die back and anthracnose treatment
  nematode problem in guava
  white grub in ground nut
  jassid and hopper attack
  disease management in turmeric
  want to know insecticide for weevil
  tell me fungicide for smut
  ants and snails damaging the crop
  downy mildew control in cucumber
  recommended spray against leaf miner
  what is the dose
  which medicine should I use
  how do I control it
  what should I spray on it
  There are insects
  how much pesticide per litre
  management of red palm weevil
  eriophyid mite in coconut
  tikka disease of groundnut
  collar rot in chickpea
  stem rot control
  purple blotch of garlic
  white rust in mustard
  bacterial leaf blight management
  girdle beetle in soybean
  shoot fly in sorghum
  gall midge in paddy
  rhizome rot in ginger
  bunchy top of banana
  scab in apple
  gummosis in citrus
  mango malformation
  semilooper attack
  locust control
  pyrilla in sugarcane
  early shoot borer
  problem of termite in field
  control of insect in vegetable crop
  alternaria leaf spot
  fungus problem in nursery
  cut worm in potato
  diamond back moth in cauliflower
  birds and monkeys are damaging the crop
  weevils in stored grain
  brown spot disease in rice
  fruit rot disease in chilli
  how to prevent wilt at planting time
  seed treatment against termite
  control of smut by treating the seed
  pest attack at the time of harvest
  soil treatment before sowing for grubs
  disease control in the nursery
  borer control with irrigation water
  preventive spray for blight in cloudy weather
  is carbofuran allowed in paddy
  is mancozeb safe for potato
  can I use chlorpyrifos
  the dealer gave me thiamethoxam is it right
  wheat disease
  pests in cotton
  wettable sulphur against mites
  can sulphur be sprayed for mildew on mango
hi_latn: |
  dhan me tana chedak ki dawa bataye
  sarso me mahu laga hai
  gehu me deemak ka ilaj
  kapas me safed makhi ka niyantran
  chane me illi lag gayi hai kya kare
  aalu me jhulsa rog ki roktham
  mirch me thrips ke liye kya spray kare
  fasal me keede lag gaye hai
  baingan me keet niyantran ki jankari
  tamatar me rog laga hai
  ganne me lal sadan rog
  khet me chuhe lag rahe hai
  makka me sundi ki dawai
  faphund ke liye kaun si dava dale
  ras chusak kit ka upchar
  arhar me uktha rog ka upay
  dhan me gandhi bug ka prakop
  moong me pila mosaic
  aam me kida lag raha hai
  gobhi me lat ka niyantran kaise kare
  neelgai se fasal kaise bachaye
  kaun si dawa dale
  dawa kitni dalni hai
  tela chepa lag gaya
  jad galan rog
  phal chedak ki dawa
  dhan me bhura fudka
  makdi ka prakop
  kandua rog ka upchar
  fungus lag gaya hai
  buvai ke samay deemak se bachav
  katai se pehle keet lag gaya
  dhan me rog
  gehu me keeda
  bimari ki dawa batao
  sundi lag gayi
  chane me paudh sanrakshan ki jankari
  sarso me fasal suraksha ke upay
  kapas me safed makkhi
  tamatar me jhulsa
  ganne me pyrilla
  rojda se bachav ka tarika
  chhachiya rog me gandhak ka bhurkav
hi: |
  धान में तना छेदक की दवा बताइए
  सरसों में माहू लग गया है क्या करूँ
  गेहूँ में पीला रतुआ का इलाज
  चने में इल्ली लगी है
  आलू में झुलसा रोग के लिए क्या छिड़कें
  दीमक से कैसे छुटकारा पाएँ
  मिर्च में सफेद मक्खी का प्रकोप है
  फसल में कीड़े लग गए हैं कौन सी दवा डालूँ
  टमाटर में फफूंद लग गई है
  चूहे खेत में नुकसान कर रहे हैं
  कीट नियंत्रण का जैविक उपाय बताओ
  मक्का में फॉल आर्मीवर्म की रोकथाम
  गन्ने में कौन से रोग लगते हैं
  बैंगन में फल छेदक के लिए कीटनाशक
  धान में ब्लास्ट बीमारी आ गई है
  कौन सी दवा डालूँ
  दवा की मात्रा कितनी है
  इसका इलाज क्या है
  कीड़े लग गए हैं
  धान में भूरा फुदका लगा है
  जड़ गलन रोग का उपचार
  धान में रोग
  टमाटर में कीड़ा लगा है
  एक टंकी में कितनी दवा मिलाऊँ
  सुंडी फल खा रही है
  रतुआ से बचाव कैसे करें
  मोयला लग गया
  तोते और आवारा पशु फसल खा रहे हैं
ta: |
  நெல்லில் குருத்துப்பூச்சியை எப்படிக் கட்டுப்படுத்துவது
  பருத்தியில் வெள்ளை ஈ தாக்குதல்
  நெல்லில் குலை நோய்க்கு என்ன மருந்து
  மக்காச்சோளத்தில் படைப்புழு இருக்கு
  தென்னையில் காண்டாமிருக வண்டு கட்டுப்பாடு
  வாழையில் வாடல் நோய் வந்திருக்கு
  கத்தரியில் காய்ப்புழுவுக்கு என்ன அடிக்கலாம்
  மிளகாயில் இலைப்பேன் தொல்லை
  வயலில் எலி தொல்லை அதிகம்
  பயிரில் பூச்சி விழுந்திருக்கு என்ன மருந்து தெளிக்கலாம்
  உளுந்தில் மஞ்சள் தேமல் நோய் மேலாண்மை
  புகையான் தாக்குதலைத் தடுப்பது எப்படி
  நிலக்கடலையில் வேர் அழுகல் நோய்
  அசுவினிக்கு இயற்கை மருந்து சொல்லுங்கள்
  மாவுப்பூச்சியை ஒழிக்க வழி
  இலை சுருட்டுப் புழுவுக்கு மருந்து
  என்ன மருந்து அடிக்கணும்
  மருந்து அளவு எவ்வளவு
  இதை எப்படிக் கட்டுப்படுத்துவது
  பூச்சி இருக்கு
  காட்டுப்பன்றி பயிரை அழிக்குது
  இலைப்புள்ளி நோய்க்குத் தீர்வு
  நெல்லில் நோய்
  தக்காளியில் புழு
  சாறு உறிஞ்சும் பூச்சிக்கு என்ன செய்ய
  சாம்பல் நோய் வந்திருக்கு
  கூன் வண்டு மரத்தைத் துளைக்குது
  மயில் தொல்லை
ta_latn: |
  nellula kuruthu poochi ku enna marundhu
  paruthila vellai ee thakkuthal
  padai puzhu eppadi kattupaduthuvathu
  vazhaila vaadal noi vandhirukku
  poochi thollai adhigama irukku
  thennaila vandu ku marunthu sollunga
  pugaiyan ku enna adikkanum
  kathirila puzhu irukku
  kulai noi control panna enna seiyanum
  enna marundhu adikkanum
  ilai surutu puzhu irukku
  eli thollai
  nel la noi vandhirukku
  vellai poochi ku marundhu
  vandu thakkudhu
