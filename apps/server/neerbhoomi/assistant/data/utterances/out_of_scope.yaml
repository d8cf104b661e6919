en: |
  my cow is not giving milk
  the buffalo has a fever
  what should I feed my goats
  how do I start a poultry farm
  ticks on my cattle
  which fish grow best in a pond
  who won the cricket match
  tell me a joke
  play a song
  who is the prime minister
  what is the price of petrol
  what is the gold rate today
  book a train ticket
  my phone needs a recharge
  I have a headache which tablet should I take
  what time is it
  how do I cook biryani
  when is the exam result
  my tractor will not start
  there is no electricity in the village
  I have a land dispute with my neighbour
  I am looking for a job
  what is the news today
  which film should I watch
  how do I get a ration card or passport
  what is the capital of France
  call my brother
  farmer asked contact number of agriculture officer
  address of krishi vigyan kendra
  phone number of the horticulture department
  information regarding training programme
  mushroom cultivation training
  bee keeping information
  date of kisan mela
  asked about animal husbandry
  foot and mouth disease vaccination in cattle
  deworming of calf
  dairy farming information
  veterinary doctor contact
  breeds of sheep and pig
  fish pond management
  silkworm rearing
  wrong number
  call disconnected
  admission in agriculture university
  animal not coming in heat
  tell me a story
  remind me at six
  how many people live in China
  solve this maths problem
  write a letter for me
  where is the nearest hospital
  how do I open a bank account
  what is my horoscope
  which is the best mobile phone
  share market tips
  when does the shop open
  mastitis treatment in cow
  how to increase milk yield
  mineral mixture dose for buffalo
  lumpy skin disease
  feed for broiler chicks
  artificial insemination centre
  contact details of soil testing lab
  block agriculture office location
  toll free number of electricity board
  information about exposure visit for farmers
  how to get a fertilizer dealer licence
  test call
  irrelevant call
  my dog is sick
  land record copy
  my goat has become weak
  price of silver
  what is the price of a new motorcycle
  where can I buy spare parts
  my buffalo is pregnant what care is needed
hi_latn: |
  bhains doodh kam de rahi hai
  gaay ko bukhar hai
  bakri palan ki jankari
  murgi palan kaise kare
  machli palan ke bare me
  pashu ko kya khilaye
  krishi adhikari ka number chahiye
  krishi vigyan kendra ka pata
  prashikshan kaha hota hai
  match kaun jeeta
  gana sunao
  mobile recharge karna hai
  bijli kab aayegi
  diesel ka rate kya hai
  mere pet me dard hai
  pashu me doodh badhane ka upay
  gai ke than me sujan
  pashu ke pet me keede
  train kab aayegi
  naukri chahiye
  kahani sunao
  aadhar card kaise banega
  bhains chara nahi kha rahi kamjor hai
  bachde ko dast lage hai
  tractor ki dukan kaha hai
hi: |
  मेरी गाय दूध नहीं दे रही
  भैंस बीमार है कौन सी दवा दूँ
  बकरी पालन कैसे शुरू करें
  मुर्गियों को टीका कब लगवाएँ
  कृषि विभाग के दफ्तर का फोन नंबर दो
  मधुमक्खी पालन की ट्रेनिंग कहाँ होगी
  आज क्रिकेट मैच कौन जीता
  कोई गाना या चुटकुला सुनाओ
  सोने का भाव क्या है
  ट्रेन कितने बजे आएगी
  मुझे बुखार है क्या करूँ
  चुनाव में कौन जीतेगा
  मेरा मोबाइल खराब हो गया
  बच्चे का स्कूल में दाखिला कराना है
  बिजली का बिल कैसे भरें
  कोई कहानी सुनाओ
  बस कितने बजे जाती है
  आज की खबर क्या है
  पेट्रोल का दाम क्या है
  गाय का दूध कैसे बढ़ाएँ
  मेरी शादी कब होगी
  भारत की राजधानी क्या है
  चाँदी का रेट क्या है
ta: |
  என் மாடு பால் கறக்கவில்லை
  ஆட்டுக்குக் காய்ச்சல் என்ன மருந்து
  கோழிப் பண்ணை எப்படித் தொடங்குவது
  மீன் வளர்ப்பு பற்றி சொல்லுங்கள்
  வேளாண் அலுவலர் தொலைபேசி எண் வேண்டும்
  காளான் வளர்ப்புப் பயிற்சி எங்கே நடக்கும்
  கிரிக்கெட்டில் யார் ஜெயித்தார்கள்
  ஒரு பாட்டு பாடு
  தங்கம் விலை என்ன
  பஸ் எத்தனை மணிக்கு வரும்
  எனக்குத் தலைவலி
  புது சினிமா படம் எது
  கால்நடை மருத்துவர் முகவரி
  தேர்தல் எப்போது
  கரண்ட் பில் எப்படிக் கட்டுவது
  ஒரு ஜோக் சொல்லு
  இன்றைய செய்தி என்ன
  ரயில் எப்போது வரும்
  மாட்டுக்கு என்ன தீவனம் கொடுக்கலாம்
  எனக்கு வேலை வேண்டும்
  முதலமைச்சர் யார்
ta_latn: |
  maadu paal kudukkala
  aadu valarppu pathi sollunga
  kozhikku enna theevanam
  agri office phone number venum
  cricket score enna
  oru paattu podu
  bus eppo varum
  enakku udambu sari illa
  phone recharge pannanum
  oru kadhai sollu
  thangam vilai enna
  maattukku kaichal
