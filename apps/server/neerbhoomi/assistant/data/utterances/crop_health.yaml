en: |
  How is my crop?
  how is my field doing
  is my wheat healthy
  how does the crop look from the satellite
  what does the latest satellite image show
  what is the NDVI of my field
  is any part of my field stressed
  which zone is weak
  is the crop better than last week
  has the greenness gone up or down
  why is there no new picture of my field
  when will the next satellite image come
  clouds are covering my field picture what now
  why is the map red in one corner
  give me a report on my field
  is the crop growing normally for its age
  what stage is my crop in
  is everything fine in my field
  check my crop condition
  how can I make my crop grow better
  what should I do for more tillers
  how to get more flowers and fruits
  how do I increase the yield
  crop health status
  farmer asked about growth of wheat crop
  information regarding good growth in paddy
  asking about plant growth in chilli
  how to increase growth of cotton
  growth promoter for soybean
  query about plant growth regulator in brinjal
  tonic for better groth of onion
  how to increase tillering in rice
  to improve the size of potato tubers
  information on increasing fruit size in lemon
  for vegetative growth and development of sugarcane
  want to know how to boost production of mustard
  general care of standing banana crop
  how to increase branching in gram
  improve grain filling and weight in maize
  growth problem in groundnut
  crop growth is not proper
  asked about flowering and fruit setting improvement
  how is my crop doing
  how are my plants
  how is the field
  show my field status
  is there any problem in my field
  has my crop improved since the last picture
  are the plants coming along well
  asked about medicine for growth in moong
  which spray gives good flowering in cotton
  use of hormone for fruit set
  how to get bigger bulbs in garlic
  yield increase in black gram
  booster for flowering
  poor growth of plants what to apply
  slow growth in nursery
  tips for higher yield
  for root development in paddy
  gibberellic acid for growth
  the plants are not gaining height
  the nursery is not developing well
  weak crop how to make it vigorous
  crop is not picking up after transplanting
  less branching in the crop
  wheat growth
  field report
  any stress in the paddy
  which corner is doing badly
  is the image clear this time
hi_latn: |
  meri fasal kaisi hai
  khet ka haal batao
  fasal ki sehat theek hai kya
  satellite se khet kaisa dikh raha hai
  kaun sa hissa kamjor hai
  nayi photo kab aayegi
  gehu ki badhwar ke liye kya kare
  dhan me kalle badhane ke liye kya dale
  fasal ki acchi growth ke liye upay
  ganne ki vridhi ke liye jankari
  pyaj ka size badhane ke liye kya kare
  paidawar kaise badhaye
  futav ke liye kya karna chahiye
  mirch me jyada phool phal ke liye kya kare
  paudho ke vikas ke bare me bataye
  hariyali badhi ya ghati
  fasal ki sthiti kya hai
  fasal badh nahi rahi kya dale
  growth ke liye kaun si dawa
  dana mota karne ke liye kya kare
  tonic kaun sa dale
  utpadan badhane ka upay
  fasal pehle se behtar hai kya
  futav bahut kam hai
  paudhe badh nahi rahe
  fasal kamjor hai kya kare
  badhwar ruk gayi hai
  lambai nahi badh rahi
  khet me koi dikkat to nahi
  fasal hari bhari hai kya
  upar se photo me kya dikha
  kalle kaise badhaye
  kis taraf fasal halki hai
  ganne me zyme dalne se fayda hoga kya
  mirch me humic acid ka prayog
hi: |
  मेरी फसल कैसी है?
  मेरे खेत का क्या हाल है
  फसल की सेहत ठीक है क्या
  सैटेलाइट में खेत कैसा दिख रहा है
  उपग्रह की नई तस्वीर कब आएगी
  खेत का कौन सा हिस्सा कमज़ोर है
  पिछले हफ्ते से हरियाली बढ़ी या घटी
  बादल की वजह से तस्वीर नहीं आई अब क्या करूँ
  नक्शे में लाल रंग क्यों दिख रहा है
  गेहूँ की बढ़वार ठीक चल रही है क्या
  धान में कल्ले कैसे बढ़ाएँ
  पैदावार बढ़ाने के लिए क्या करूँ
  फसल अभी किस अवस्था में है
  मेरे खेत की रिपोर्ट बताओ
  फसल में कहीं तनाव तो नहीं
  एनडीवीआई कितना है
  क्या फसल स्वस्थ है
  फसल की हालत और स्थिति बताइए
  फसल पहले से बेहतर हुई या खराब
  मेरा खेत कैसा लग रहा है
  मेरा गेहूँ कैसा है
  बढ़वार के लिए कौन सा टॉनिक डालें
  खेत में सब ठीक है ना
  फसल अच्छी बढ़ रही है क्या
  फुटाव कम हो रहा है
  खेत का कौन सा कोना पिछड़ रहा है
  आसमान से ली फोटो में फसल कैसी है
  फसल में कोई दिक्कत तो नहीं दिख रही
  बढ़वार रुक गई है क्या करूँ
  पिछली तस्वीर के मुकाबले फसल कैसी है
  मेरे खेत की फोटो पुरानी क्यों है
  पौधे बढ़ नहीं रहे
ta: |
  என் பயிர் எப்படி இருக்கிறது?
  வயல் நிலவரம் எப்படி இருக்கு
  பயிர் ஆரோக்கியமாக இருக்கிறதா
  செயற்கைக்கோள் படம் என்ன காட்டுகிறது
  அடுத்த சாட்டிலைட் படம் எப்போது வரும்
  வயலில் எந்தப் பகுதி பலவீனமாக உள்ளது
  போன வாரத்தை விட பசுமை கூடியிருக்கா
  மேகம் இருப்பதால் படம் வரவில்லையா
  வரைபடத்தில் சிவப்பு ஏன் தெரிகிறது
  நெல் வளர்ச்சி சரியாக இருக்கிறதா
  அதிக தூர் கட்ட என்ன செய்ய வேண்டும்
  மகசூல் அதிகரிக்க என்ன செய்யலாம்
  பயிர் இப்போது எந்த நிலையில் உள்ளது
  வாழை நல்லா வளருதா
  என் தோட்டத்தின் அறிக்கை சொல்லுங்கள்
  பயிர் நன்றாக வளர்கிறதா
  என் வயலில் ஏதாவது பிரச்சனை இருக்கிறதா
  முன்பை விட பயிர் தேறியிருக்கா
  அதிகப் பூ பிடிக்க என்ன தெளிக்கலாம்
  என் நெல் எப்படி உள்ளது
  பயிர் சரியாக வளரவில்லை
  தூர் குறைவாக இருக்கு
  வயலின் எந்த மூலை சரியில்லை
  மேலிருந்து எடுத்த போட்டோவில் பயிர் எப்படி
  பயிர் செழிப்பா இருக்கா
  வளர்ச்சி குறைவா இருக்கு என்ன செய்ய
  போன படத்தை விட முன்னேற்றம் இருக்கா
  புது படம் ஏன் வரல
  பயிர் பச்சையா இருக்கா
  எந்த பக்கம் பயிர் சோர்ந்து தெரியுது
  வயலின் எந்த பக்கம் பசுமை குறைவு
ta_latn: |
  en payir eppadi irukku
  vayal nilamai epdi iruku
  payir nalla valarudha
  satellite padam enna solludhu
  endha pakkam weak ah irukku
  nel valarchi sariya irukka
  magasool athigarikka enna seiyanum
  payir arokiyama irukka
  en vayal eppadi irukku
  payir condition sollunga
  valarchi kammiya irukku
  vayal photo eppo varum
  crop health eppadi
