en: |
  What is the market price?
  what is the price of wheat today
  what is onion selling for in Nashik
  what is the mandi rate for mustard
  which market pays the most for cotton
  are tomato prices going up or down
  should I sell my potatoes now or wait
  what is the MSP of paddy
  what is the government support price for gram
  how much will I get for a quintal of maize
  where can I sell my soybean
  rate of banana in the nearest market
  how much is a kilo of chilli fetching
  farmer asked about market rate of groundnut
  market information of turmeric
  information regarding mandi price of garlic in Indore
  minimum support price of moong
  asked about copra price in Pollachi market
  market prise of cumin in Unjha APMC
  today rate of guar in Bikaner mandi
  modal price of black gram
  procurement price of sugarcane
  wholesale rate of vegetables
  price detail of bajra
  mandi details
  price
  market rate
  what rate are buyers giving
  selling price of arecanut
  asked about rate of paddy in regulated market
  price forecast for onion
  mandi bhav of lentil
  government purchase rate of wheat
  onion price
  wheat rate
  cotton MSP
  maize rate today
hi_latn: |
  gehu ka bhav kya hai
  aaj sarso ka mandi bhav
  pyaj ka rate batao
  karnal mandi me dhan ka bhaav
  chane ka samarthan mulya kitna hai
  kapas kis bhav bik rahi hai
  soyabean ke daam badhenge kya
  aalu abhi beche ya ruke
  makka ki kimat kya chal rahi hai
  bazar bhav ki jankari
  sarkari kharid ka rate kya hai
  msp kitni hai
  mandi bhav
  kitne rupaye quintal hai
  bhav kya chal raha hai
  makka ka rate
  dhan ka dam
  sarso ka kya rate hai
  gehu kitne me bik raha hai
  sarso me teji rahegi ya mandi
  lahsun ka bajar kab uthega
hi: |
  मंडी भाव क्या है?
  आज गेहूँ का भाव क्या चल रहा है
  करनाल मंडी में सरसों का रेट बताओ
  धान का समर्थन मूल्य कितना है
  प्याज के दाम बढ़ेंगे या घटेंगे
  आलू अभी बेचूँ या रुकूँ
  कपास किस मंडी में महँगी बिक रही है
  एक क्विंटल चने की कीमत क्या है
  एमएसपी कितनी है
  पास के बाज़ार में टमाटर का क्या भाव है
  भाव बताओ
  कितने में बिकेगा
  मक्का का रेट
  धान का दाम
  सरसों का रेट क्या है
  गेहूँ का भाव
  चना कितने का बिक रहा है
  सोयाबीन कहाँ बेचूँ
ta: |
  சந்தை விலை என்ன?
  இன்று தக்காளி விலை எவ்வளவு
  ஈரோடு சந்தையில் மஞ்சள் விலை நிலவரம்
  நெல்லுக்கு ஆதரவு விலை என்ன
  வெங்காயம் விலை ஏறுமா இறங்குமா
  பருத்தியை இப்போது விற்கலாமா
  ஒரு குவிண்டால் நிலக்கடலை என்ன ரேட்
  வாழைக்கு எந்த மார்க்கெட்டில் நல்ல விலை கிடைக்கும்
  கொள்முதல் விலை எவ்வளவு
  தேங்காய் என்ன விலைக்குப் போகுது
  என்ன விலை போகுது
  கிலோ எவ்வளவுக்கு விற்குது
  விலை நிலவரம் சொல்லுங்கள்
  நெல் விலை
  தக்காளி ரேட்
  பருத்தி விலை என்ன
  மூட்டை என்ன விலைக்கு எடுக்கிறாங்க
  உளுந்து எங்கே விற்கலாம்
  கொப்பரை குவிண்டால் எவ்வளவு
ta_latn: |
  thakkali vilai enna
  innaiku vengayam rate evlo
  erode sandhaila manjal vilai
  nel kolmudhal vilai evvalavu
  paruthi ippo vikkalama
  market la enna velai pogudhu
  nel vilai
  vazhaikkai rate enna
