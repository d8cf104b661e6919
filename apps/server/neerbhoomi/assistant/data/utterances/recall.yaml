en: |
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
hi_latn: |
  pichle hafte pani ke bare me kya bataya tha
  kal aapne kya kaha tha
  pichli baar kya baat hui thi
  khad ke liye pehle kya salah di thi
  aapne kaun si dawa batayi thi
hi: |
  पिछले हफ्ते सिंचाई के बारे में क्या बताया था
  कल आपने क्या कहा था
  पिछली बार हमारी क्या बात हुई थी
  यूरिया के लिए आपने पहले क्या सलाह दी थी
  आपने कौन सी दवा बताई थी याद दिलाओ
  तुमने पानी के बारे में क्या बोला था
ta: |
  போன வாரம் பாசனம் பற்றி என்ன சொன்னீர்கள்
  நேற்று என்ன சொன்னீங்க
  கடந்த முறை என்ன பேசினோம்
  உரம் பற்றி முன்பு என்ன ஆலோசனை சொன்னீர்கள்
  அன்று எந்த மருந்து சொன்னீங்க ஞாபகப்படுத்துங்க
  தண்ணீர் பற்றி முன்னாடி என்ன சொன்னாய்
ta_latn: |
  pona vaaram thanni pathi enna sonneenga
  nethu enna sonninga
  munnadi uram pathi enna sonneenga
  pona thadava enna pesinom
