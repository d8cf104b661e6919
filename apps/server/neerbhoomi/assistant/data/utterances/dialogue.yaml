en: |
  Yes
  yes please
  yeah
  yes that is right
  correct
  okay
  ok save it
  sure go ahead
  yes I see that
  yes it does
  yes exactly
  yep
  No
  no thanks
  nope
  no that is wrong
  do not save it
  cancel
  no I do not see that
  not really
  no it does not
  never mind
  no two hours
  no it was yesterday
  Not sure
  I do not know
  I don't know
  I have not checked
  maybe
  no idea
  I cannot tell
  Why?
  why is that
  why so
  why do you say so
  what is the reason
  how do you know
  explain that
  why not
  tell me more
  how did you work that out
  say that again
  please repeat
  can you repeat that
  I did not hear you
  once more
  sorry what
  pardon
  come again
  I did not understand
  what did you tell me about watering last week
  what did you say yesterday
  what did we talk about last time
  remind me what you said about urea
  what was your advice on the pest earlier
  which medicine did you suggest before
  what price did you tell me last time
  what did I ask you on Monday
  you told me something about the weather in our last call
  what was your earlier answer about sowing
  and tomorrow?
  what about Friday
  and the day after tomorrow
  and for mustard
  what about the rice
  wheat
  it is cotton
  in my tomato crop
  how about next week
  tomorrow
  and for two acres
  three hours
  about 40 mm
  and the other one
  for onion
  and in the banana field
  and in Rajkot
  what about Khanna
  and at Tiruppur
  and today
  what about next Monday
  and yesterday
  ten days ago
  two days ago
  maize
  hello
  hi
  hey there
  good morning
  are you there
  can you hear me
  who are you
  what can you do
  help
  what can I ask you
  how are you
  I have a question
  thank you
  thanks a lot
  ok thanks
  that is all
  bye
  goodbye
  nothing else
  that was helpful
  good night
  I watered for three hours
  I watered today
  I have irrigated the field
  I ran the pump for 5 hours yesterday
  we gave water to the wheat this morning
  I already watered it
  note that I irrigated yesterday
  record 40 mm of irrigation
  the drip ran for 90 minutes
  mark the field as irrigated
  I just finished watering
  log two and a half hours of pumping
  I gave 50 millimetres on Monday
  the motor was on for four hours last night
  watering is done
  I watered 10 days ago
  I last watered on Tuesday
  I irrigated for two hours today
  I watered the cotton for 3 hours
  I watered the field yesterday for four hours
hi_latn: |
  haan
  ha ji
  ji haan
  theek hai
  haan likh do
  sahi hai
  bilkul
  han aisa hi hai
  nahi
  nahin ji
  ji nahi
  mat karo
  rehne do
  nahi aisa nahi hai
  galat hai
  pata nahi
  malum nahi
  shayad
  dekha nahi hai
  kyon
  kyu
  aisa kyun
  kya wajah hai
  aapko kaise pata
  aur batao
  phir se bolo
  dobara bataiye
  ek baar aur
  sunai nahi diya
  samajh nahi aaya
  pichle hafte pani ke bare me kya bataya tha
  kal aapne kya kaha tha
  pichli baar kya baat hui thi
  khad ke liye pehle kya salah di thi
  aapne kaun si dawa batayi thi
  aur kal
  aur parso
  sarso ke liye
  gehu
  aur dhan me
  teen ghante
  aur do acre ka
  chane ki fasal
  aur Kota me
  aur aaj
  das din pehle
  namaste
  namaskar
  ram ram ji
  aap kaun ho
  aap kya kar sakte ho
  madad chahiye
  kaise ho
  dhanyavad
  shukriya
  bas itna hi
  accha theek hai dhanyawad
  alvida
  maine teen ghante pani diya
  aaj pani de diya hai
  kal 5 ghante pump chalaya tha
  sinchai kar di hai likh lo
  maine gehu me pani laga diya
  do ghante motor chalayi
  sichai ho gayi darj karo
hi: |
  हाँ
  जी हाँ
  हां जी
  ठीक है
  हाँ दर्ज कर दो
  सही है
  बिल्कुल
  हाँ ऐसा ही है
  जी
  नहीं
  जी नहीं
  ना
  मत लिखो
  रहने दो
  नहीं ऐसा नहीं है
  गलत है
  नहीं दो घंटे
  पता नहीं
  मालूम नहीं
  शायद
  मैंने देखा नहीं
  कह नहीं सकता
  क्यों?
  ऐसा क्यों
  इसकी वजह क्या है
  आपको कैसे पता
  समझाइए
  क्यों नहीं
  और बताइए
  फिर से बोलो
  दोबारा बताइए
  एक बार और कहिए
  सुनाई नहीं दिया
  समझ नहीं आया
  क्या कहा
  पिछले हफ्ते सिंचाई के बारे में क्या बताया था
  कल आपने क्या कहा था
  पिछली बार हमारी क्या बात हुई थी
  यूरिया के लिए आपने पहले क्या सलाह दी थी
  आपने कौन सी दवा बताई थी याद दिलाओ
  तुमने पानी के बारे में क्या बोला था
  और कल?
  और परसों
  और सरसों के लिए
  गेहूँ
  धान में
  और सोमवार को
  तीन घंटे
  और दो एकड़ में
  और आलू का
  और गन्ने वाले खेत में
  और इंदौर में
  और आज
  दस दिन पहले
  कपास
  नमस्ते
  नमस्कार
  राम राम
  हेलो
  आप कौन हैं
  आप क्या क्या बता सकती हैं
  मेरी मदद करो
  आवाज़ आ रही है
  धन्यवाद
  शुक्रिया
  बहुत बहुत धन्यवाद
  बस इतना ही
  और कुछ नहीं
  फिर मिलेंगे
  मैंने तीन घंटे पानी दिया
  आज मैंने सिंचाई कर दी
  कल पाँच घंटे पंप चलाया था
  गेहूँ में पानी लगा दिया है लिख लो
  डेढ़ घंटे ड्रिप चलाई
  सिंचाई हो गई दर्ज कर दो
  मैं पानी दे चुका हूँ
  हमने परसों चार घंटे सिंचाई की थी
  मैंने 10 दिन पहले पानी दिया
  मैंने आज दो घंटे पंप चलाया
ta: |
  ஆம்
  ஆமாம்
  ஆமா
  சரி
  ஆமாங்க
  சரி பதிவு செய்யுங்கள்
  ஆமா அப்படித்தான் இருக்கு
  சரிங்க
  இல்லை
  இல்ல
  வேண்டாம்
  இல்லைங்க
  அப்படி இல்லை
  தவறு
  பதிவு செய்ய வேண்டாம்
  இல்லை இரண்டு மணி நேரம்
  தெரியவில்லை
  தெரியல
  எனக்குத் தெரியாது
  பார்க்கவில்லை
  இருக்கலாம்
  ஏன்?
  ஏன் அப்படி
  அதற்கு என்ன காரணம்
  எப்படிச் சொல்கிறீர்கள்
  விளக்குங்கள்
  எதனால்
  இன்னும் சொல்லுங்கள்
  மறுபடியும் சொல்லுங்கள்
  திரும்பச் சொல்லுங்க
  இன்னொரு முறை
  கேட்கவில்லை
  புரியவில்லை
  மீண்டும் சொல்
  போன வாரம் பாசனம் பற்றி என்ன சொன்னீர்கள்
  நேற்று என்ன சொன்னீங்க
  கடந்த முறை என்ன பேசினோம்
  உரம் பற்றி முன்பு என்ன ஆலோசனை சொன்னீர்கள்
  அன்று எந்த மருந்து சொன்னீங்க ஞாபகப்படுத்துங்க
  தண்ணீர் பற்றி முன்னாடி என்ன சொன்னாய்
  நாளைக்கு?
  அப்போ நாளை மறுநாள்
  நெல்
  வாழைக்கு
  அப்புறம் கரும்புக்கு
  மூன்று மணி நேரம்
  இரண்டு ஏக்கருக்கு
  அடுத்த வாரம்
  நெல் வயலில்
  மதுரையில்
  இன்றைக்கு
  பத்து நாள் முன்பு
  அப்போ நாளைக்கு
  வணக்கம்
  ஹலோ
  நீங்கள் யார்
  உங்களிடம் என்ன கேட்கலாம்
  உதவி வேண்டும்
  நான் பேசுவது கேட்குதா
  நன்றி
  ரொம்ப நன்றி
  அவ்வளவுதான்
  போதும்
  போய் வருகிறேன்
  மூன்று மணி நேரம் தண்ணீர் பாய்ச்சினேன்
  இன்று தண்ணி விட்டுட்டேன்
  நேற்று ஐந்து மணி நேரம் மோட்டார் ஓட்டினேன்
  பாசனம் செய்துவிட்டேன் பதிவு செய்யுங்கள்
  வாழைக்கு தண்ணி பாய்ச்சியாச்சு
  நான் இரண்டு மணி நேரம் தண்ணீர் விட்டேன்
  காலையில் தண்ணி கட்டினேன்
  10 நாள் முன்பு தண்ணீர் பாய்ச்சினேன்
  நான் இன்று மூன்று மணி நேரம் பாசனம் செய்தேன்
ta_latn: |
  aama
  aamam
  sari
  seri pannunga
  aamanga
  aama appadi thaan
  illa
  illai
  vendam
  venaam
  appadi illa
  theriyala
  theriyadhu
  paakkala
  yen
  yen appadi
  edhukku
  eppadi solreenga
  innum sollunga
  marubadiyum sollunga
  thirumba sollu
  innoru thadava
  kekkala
  puriyala
  pona vaaram thanni pathi enna sonneenga
  nethu enna sonninga
  munnadi uram pathi enna sonneenga
  pona thadava enna pesinom
  naalaikku
  appo vazhaikku
  nellukku
  rendu mani neram
  apram karumbu
  vanakkam
  neenga yaaru
  udhavi venum
  eppadi irukeenga
  nandri
  romba nanri
  avvalavu thaan
  podhum
  moonu mani neram thanni paichinen
  innaiku thanni vittuten
  nethu rendu mani neram motor ottinen
  thanni paichiyachu
  naan thanni vitten
